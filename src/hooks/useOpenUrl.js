import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/slices/toastSlice';
import { normalizeUrl } from '../utils/urls';

/** Returns a function that opens an http or https URL in the browser. No other scheme reaches the system. */
export function useOpenUrl() {
    const dispatch = useDispatch();

    function showError() {
        dispatch(toastShown({ message: "Couldn't open this link", isError: true }));
    }

    return function openUrl(text) {
        const url = normalizeUrl(text);
        if (url === null) {
            showError();
        } else {
            Linking.openURL(url).catch(showError);
        }
    };
}
