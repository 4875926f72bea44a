import AlertText from '@tonefall/components/atoms/AlertText'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import {
    type FieldPath,
    type FieldValues,
    useController,
    type UseControllerProps,
} from 'react-hook-form'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'

export interface FormFieldProps<Values extends FieldValues>
    extends
        Pick<
            UseControllerProps<Values, FieldPath<Values>>,
            'control' | 'name' | 'rules'
        >,
        Pick<
            TextInputProps,
            | 'autoFocus'
            | 'keyboardType'
            | 'maxLength'
            | 'multiline'
            | 'onSubmitEditing'
            | 'placeholder'
            | 'selectTextOnFocus'
        > {
    label: string
    unit?: string
    style?: StyleProp<ViewStyle>
}

/** An outlined react-hook-form text field with its error below it. It belongs on a card or in a dialog. */
const FormField = <Values extends FieldValues>({
    control,
    name,
    rules,
    label,
    unit,
    style,
    ...inputProps
}: FormFieldProps<Values>): ReactNode => {
    const { isDark, colors } = useTheme()
    const { field, fieldState } = useController({ control, name, rules })

    return (
        <View style={[styles.field, style]}>
            <TextInput
                {...inputProps}
                mode="outlined"
                label={label}
                aria-label={label}
                value={field.value}
                error={fieldState.invalid}
                right={
                    unit === undefined ? null : <TextInput.Affix text={unit} />
                }
                keyboardAppearance={isDark ? 'dark' : 'light'}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                outlineStyle={styles.outline}
                style={{ backgroundColor: colors.surface }}
            />
            {fieldState.error?.message && (
                <AlertText color="error">{fieldState.error.message}</AlertText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    outline: { borderRadius: radii.control },
})

export default FormField
