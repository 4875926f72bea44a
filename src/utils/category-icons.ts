import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons'

import {
    type CategoryGroup,
    getCategory,
    getFilterAncestorIds,
} from './categories'
import categoryIdsByIcon from './category-icon-table.json'

const GROUP_ICONS: Record<CategoryGroup, MaterialDesignIconsIconName> = {
    animals: 'paw',
    people: 'account',
    music: 'music',
    vehicles: 'car',
    nature: 'leaf',
    home: 'home',
    alarms: 'bell-ring',
    machines: 'tools',
    impacts: 'flash',
    other: 'waveform',
}

const ICONS_BY_CATEGORY_ID = new Map(
    Object.entries(categoryIdsByIcon).flatMap(([icon, categoryIds]) =>
        categoryIds.map(id => [id, icon as MaterialDesignIconsIconName]),
    ),
)

export function getGroupIcon(
    group: CategoryGroup,
): MaterialDesignIconsIconName {
    return GROUP_ICONS[group]
}

/** A category without its own icon inherits that of its nearest ancestor, or else of its group. */
export function getCategoryIcon(
    categoryId: number,
): MaterialDesignIconsIconName {
    const icons = [categoryId, ...getFilterAncestorIds(categoryId)].map(id =>
        ICONS_BY_CATEGORY_ID.get(id),
    )
    return icons.find(Boolean) ?? getGroupIcon(getCategory(categoryId).group)
}
