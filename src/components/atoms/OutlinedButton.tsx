import React from 'react'

import ActionButton, { type ActionButtonProps } from './ActionButton'

const OutlinedButton: React.FC<Omit<ActionButtonProps, 'mode'>> = props => (
    <ActionButton {...props} mode="outlined" />
)

export default OutlinedButton
