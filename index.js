import 'react-native-get-random-values'

import App from '@tonefall/App'
import { createNativeServices } from '@tonefall/services/native'
import React from 'react'
import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'

const services = createNativeServices()

const Root = () => <App services={services} />

AppRegistry.registerComponent(appName, () => Root)
