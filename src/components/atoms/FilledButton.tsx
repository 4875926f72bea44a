import React from 'react'

import ActionButton, { type ActionButtonProps } from './ActionButton'

const FilledButton: React.FC<Omit<ActionButtonProps, 'mode'>> = props => (
    <ActionButton {...props} mode="filled" />
)

export default FilledButton
