import type { RootState } from '@tonefall/store/store'
import { useSelector } from 'react-redux'

export const useAppSelector = useSelector.withTypes<RootState>()
