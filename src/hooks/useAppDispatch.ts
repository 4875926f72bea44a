import type { AppStore } from '@tonefall/store/store'
import { useDispatch } from 'react-redux'

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>()
