import { Alert } from 'react-native';

/** Asks before something that cannot be undone, and resolves to the answer. */
export const askToConfirm = ({ title, message, yes, no }) =>
    new Promise((resolve) => {
        const buttons = [
            { text: no, style: 'cancel', onPress: () => resolve(false) },
            { text: yes, style: 'destructive', onPress: () => resolve(true) },
        ];
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });

/** A phone gives an app no say in being closed. */
export const askBeforeUnload = () => undefined;
