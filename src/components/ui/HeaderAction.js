// An icon button on the slate header.
import { useTheme } from '../../hooks/useTheme';
import IconAction from './IconAction';

export default function HeaderAction(props) {
    return <IconAction color={useTheme().onFill} {...props} />;
}
