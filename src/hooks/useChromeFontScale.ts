import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { clamp } from '@tonefall/utils/clamp'
import { useWindowDimensions } from 'react-native'

/** The system text scale for text that is laid out in code, from 1 to `MAX_CHROME_FONT_SCALE`. */
export function useChromeFontScale(): number {
    return clamp(useWindowDimensions().fontScale, 1, MAX_CHROME_FONT_SCALE)
}
