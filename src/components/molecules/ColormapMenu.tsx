import ColormapSwatch from '@tonefall/components/atoms/ColormapSwatch'
import { useSetting } from '@tonefall/hooks/useSetting'
import { COLORMAPS } from '@tonefall/models/settings'
import React from 'react'
import { useTranslation } from 'react-i18next'

import OptionMenu from './OptionMenu'
import ToolbarButton from './ToolbarButton'

interface ColormapMenuProps {
    isLabelShown: boolean
}

const ColormapMenu: React.FC<ColormapMenuProps> = ({ isLabelShown }) => {
    const { t } = useTranslation()
    const [colormap, setColormap] = useSetting('colormap')
    const colormapName = t(`analyzer.colormaps.${colormap}`)

    return (
        <OptionMenu
            options={COLORMAPS.map(value => ({
                value,
                label: t(`analyzer.colormaps.${value}`),
                preview: (
                    <ColormapSwatch colormap={value} width={88} height={20} />
                ),
            }))}
            selectedValue={colormap}
            onSelect={setColormap}
            renderAnchor={openMenu => (
                <ToolbarButton
                    icon={
                        <ColormapSwatch
                            colormap={colormap}
                            width={28}
                            height={18}
                        />
                    }
                    label={colormapName}
                    accessibilityLabel={t('analyzer.colormapLabel', {
                        colormap: colormapName,
                    })}
                    isLabelShown={isLabelShown}
                    onPress={openMenu}
                />
            )}
        />
    )
}

export default ColormapMenu
