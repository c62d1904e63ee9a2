import { StackActions, useNavigation } from '@react-navigation/native';

import { KIND_LOOK } from '../constants/stats';

/** Gives `open({kind, tag})`. The address leaves out the tag's #, which means something else there. */
export function useOpenProfile() {
    const navigation = useNavigation();
    return ({ kind, tag }) =>
        navigation.dispatch(StackActions.push(KIND_LOOK[kind].screen, { tag: tag.slice(1) }));
}
