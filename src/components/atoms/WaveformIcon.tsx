import type { Waveform } from '@tonefall/models/tone'
import React from 'react'
import Svg, { Path } from 'react-native-svg'

const WAVEFORM_PATHS: Record<Waveform, string> = {
    sine: 'M3 12C6 2 10 2 16 12S26 22 29 12',
    square: 'M3 12V5H16V19H29V12',
    sawtooth: 'M3 19L16 5V19L29 5V19',
    triangle: 'M3 12L9.5 5L22.5 19L29 12',
    white: 'M4 6V19M8.8 5V19M13.6 6.5V19M18.4 5V19M23.2 6V19M28 5V19',
    pink: 'M4 5V19M8.8 7.5V19M13.6 10V19M18.4 12.5V19M23.2 15V19M28 17.5V19',
    sweep: 'M2 19C7 19 7 5 12 5S16 19 19.5 19S22 5 24.5 5S26.5 19 28.3 19S29.5 10 30 7',
}

interface WaveformIconProps {
    waveform: Waveform
    color: string
}

/** A waveform's shape, or a noise's spectrum. Decorative. */
const WaveformIcon: React.FC<WaveformIconProps> = ({ waveform, color }) => (
    <Svg aria-hidden width={32} height={24}>
        <Path
            d={WAVEFORM_PATHS[waveform]}
            fill="none"
            stroke={color}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    </Svg>
)

export default WaveformIcon
