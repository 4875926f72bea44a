import { NO_VALUE } from '@tonefall/i18n/formatters'
import { fontFamilies } from '@tonefall/theme/fonts'
import type { Note } from '@tonefall/utils/notes'
import React from 'react'
import { StyleSheet, Text, type TextStyle, View } from 'react-native'

import Icon from './Icon'

interface NoteSymbolProps {
    note: Note | undefined
    size: number
    color: string
}

/** A large note letter that stays centred, with its sharp sign and octave beside it. */
const NoteSymbol: React.FC<NoteSymbolProps> = ({ note, size, color }) => {
    const suffixSize = 0.36 * size
    const getTextStyle = (fontSize: number): TextStyle => ({
        fontFamily: fontFamilies.extraBold,
        fontSize,
        lineHeight: 1.2 * fontSize,
        color,
    })

    if (!note) {
        return (
            <View style={[styles.placeholder, { height: 1.2 * size }]}>
                <Text allowFontScaling={false} style={getTextStyle(suffixSize)}>
                    {NO_VALUE}
                </Text>
            </View>
        )
    }
    return (
        <View style={[styles.row, { paddingLeft: suffixSize }]}>
            <Text allowFontScaling={false} style={getTextStyle(size)}>
                {note.pitchClass[0]}
            </Text>
            <View
                style={[
                    styles.suffix,
                    {
                        width: suffixSize,
                        paddingTop: 0.16 * size,
                        paddingBottom: 0.06 * size,
                    },
                ]}
            >
                <Text allowFontScaling={false} style={getTextStyle(suffixSize)}>
                    {note.octave}
                </Text>
                {note.pitchClass.endsWith('#') && (
                    <Icon
                        name="music-accidental-sharp"
                        size={suffixSize}
                        color={color}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    placeholder: { justifyContent: 'center' },
    row: { flexDirection: 'row' },
    suffix: {
        flexDirection: 'column-reverse',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
})

export default NoteSymbol
