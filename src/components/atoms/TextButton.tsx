import React from 'react'

import ActionButton, { type ActionButtonProps } from './ActionButton'

const TextButton: React.FC<Omit<ActionButtonProps, 'mode'>> = props => (
    <ActionButton {...props} mode="text" />
)

export default TextButton
