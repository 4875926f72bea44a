import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import UnderlinedTabView from '@tonefall/components/molecules/UnderlinedTabView'
import type { AnalyzerTabs } from '@tonefall/hooks/useAnalyzerTabs'
import type { AnalyzerView } from '@tonefall/models/settings'
import React, { type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import AnalyzerStatusLayer from './AnalyzerStatusLayer'
import CaptureGate from './CaptureGate'
import MeterView from './MeterView'
import OctaveView from './OctaveView'
import SpectrumView from './SpectrumView'
import SurfaceView from './SurfaceView'
import WaterfallView from './WaterfallView'
import WaveformView from './WaveformView'

const VIEW_COMPONENTS: Record<
    AnalyzerView,
    React.FC<{ isVisible: boolean }>
> = {
    waterfall: WaterfallView,
    spectrum: SpectrumView,
    waveform: WaveformView,
    octaves: OctaveView,
    surface: SurfaceView,
    meter: MeterView,
}

function renderView(view: AnalyzerView, isVisible: boolean): ReactNode {
    const ViewComponent = VIEW_COMPONENTS[view]
    return <ViewComponent isVisible={isVisible} />
}

const AnalyzerPager: React.FC<AnalyzerTabs> = tabProps => (
    <PlotSurface style={styles.pager}>
        <CaptureGate>
            <UnderlinedTabView
                // The native pager keeps its page index when pages move, so a new order remounts it.
                key={tabProps.tabs.map(({ key }) => key).join()}
                {...tabProps}
                hasTabBar={false}
                renderPage={renderView}
            />
            <AnalyzerStatusLayer view={tabProps.selectedKey} />
        </CaptureGate>
    </PlotSurface>
)

const styles = StyleSheet.create({
    pager: { flex: 1 },
})

export default AnalyzerPager
