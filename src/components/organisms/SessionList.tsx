import React from 'react'

const SessionList: React.FC = () => null

export default SessionList
