export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radii = { control: 8, tile: 12, card: 16, pill: 999 }

export const MIN_TOUCH_TARGET = 44

/** Forms and lists stop growing at this width on tablets. */
const MAX_CONTENT_WIDTH = 720

/** A centred column of at most `MAX_CONTENT_WIDTH`. */
export const CONTENT_COLUMN = {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
} as const

export const DISABLED_OPACITY = 0.4
