import ChoiceRow from '@tonefall/components/molecules/ChoiceRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useSetting } from '@tonefall/hooks/useSetting'
import { LANGUAGE_NAMES } from '@tonefall/i18n/languages'
import { LANGUAGES, THEME_MODES } from '@tonefall/models/settings'
import React from 'react'
import { useTranslation } from 'react-i18next'

const AppearanceSettings: React.FC = () => {
    const { t } = useTranslation()
    const [language, setLanguage] = useSetting('language')
    const [themeMode, setThemeMode] = useSetting('themeMode')

    return (
        <RowCard>
            <ChoiceRow
                title={t('settings.language')}
                options={[
                    { value: null, label: t('settings.systemLanguage') },
                    ...LANGUAGES.map(value => ({
                        value,
                        label: LANGUAGE_NAMES[value],
                    })),
                ]}
                selectedValue={language}
                onSelect={setLanguage}
            />
            <ChoiceRow
                title={t('settings.theme.title')}
                options={THEME_MODES.map(value => ({
                    value,
                    label: t(`settings.theme.${value}`),
                }))}
                selectedValue={themeMode}
                onSelect={setThemeMode}
            />
        </RowCard>
    )
}

export default AppearanceSettings
