import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@constants/layout';

export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
