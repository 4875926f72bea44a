import { Platform, type ViewProps } from 'react-native'

/** Marks the parent of tabs. iOS has no trait for a tab, and announces the children of a `tabbar` as tabs. */
export const TAB_LIST_PROPS: ViewProps = {
    accessibilityRole: Platform.OS === 'ios' ? 'tabbar' : 'tablist',
    collapsable: false,
}
