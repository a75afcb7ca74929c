import { useSelector } from 'react-redux';
import { AddButton } from '../../components/common';
import { selectIsToastVisible } from '../../store/slices/toastSlice';

export function ToastAwareAddButton({ label, onPress }) {
    return <AddButton label={label} isRaised={useSelector(selectIsToastVisible)} onPress={onPress} />;
}
