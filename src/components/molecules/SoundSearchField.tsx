import Icon from '@tonefall/components/atoms/Icon'
import IconAction from '@tonefall/components/atoms/IconAction'
import { useTheme } from '@tonefall/hooks/useTheme'
import { textStyles } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

interface SoundSearchFieldProps {
    query: string
    onChange: (query: string) => void
}

const SoundSearchField: React.FC<SoundSearchFieldProps> = ({
    query,
    onChange,
}) => {
    const { t } = useTranslation()
    const { isDark, colors } = useTheme()
    const [isFocused, setIsFocused] = useState(false)

    return (
        <View
            style={[
                styles.field,
                {
                    backgroundColor: colors.surface,
                    borderColor: isFocused ? colors.accent : colors.track,
                },
            ]}
        >
            <Icon name="magnify" color={colors.mutedText} />
            <TextInput
                role="searchbox"
                aria-label={t('filter.search')}
                placeholder={t('filter.search')}
                placeholderTextColor={colors.mutedText}
                cursorColor={colors.accent}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                value={query}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoCapitalize="none"
                autoCorrect={false}
                disableFullscreenUI
                returnKeyType="search"
                style={[styles.input, { color: colors.text }]}
            />
            {query !== '' && (
                <IconAction
                    icon="close"
                    color="mutedText"
                    label={t('filter.clearSearch')}
                    onPress={() => onChange('')}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md,
        borderWidth: 1,
        borderRadius: radii.tile,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
})

export default SoundSearchField
