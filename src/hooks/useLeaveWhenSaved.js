import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLeaveGuard } from './useConfirm';

/** A curator's form closes once it is saved, and until then asks before its changes are dropped. */
export function useLeaveWhenSaved({ isChanged, isSaved }) {
    const navigation = useNavigation();
    useLeaveGuard(isChanged && !isSaved);
    useEffect(() => {
        if (isSaved && navigation.isFocused()) navigation.goBack();
    }, [navigation, isSaved]);
}
