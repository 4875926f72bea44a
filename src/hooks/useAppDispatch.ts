import type { AppDispatch } from '@tonefall/store/store'
import { useDispatch } from 'react-redux'

export const useAppDispatch = useDispatch.withTypes<AppDispatch>()
