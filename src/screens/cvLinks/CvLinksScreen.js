import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import {
    ADD_BUTTON_CLEARANCE,
    Button,
    EmptyState,
    Footnote,
    Page,
    SectionHeader,
    TabHeader,
    TextButton,
} from '../../components/common';
import { SortableLinks } from '../../components/cvLinks/SortableLinks';
import { ROUTES } from '../../config/routeNames';
import { formatLinksAsText } from '../../domain/cvLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectSortedCvLinks } from '../../store/selectors/documentSelectors';
import { selectIsLoaded } from '../../store/slices/storageSlice';
import { toastShown } from '../../store/slices/toastSlice';
import { moveCvLink } from '../../store/thunks/cvLinkThunks';
import { formatCount } from '../../utils/text';
import { NotLoadedState } from '../common/NotLoadedState';
import { StorageBanners } from '../common/StorageBanners';
import { ToastAwareAddButton } from '../common/ToastAwareAddButton';

function CvLinksEmptyState({ onAdd }) {
    if (!useSelector(state => selectIsLoaded(state, 'cvLinks'))) {
        return <NotLoadedState documentName="cvLinks" />;
    }
    return (
        <EmptyState
            icon="link"
            title="Add your GitHub, LinkedIn or portfolio link"
            message="Keep them ready to paste into application forms."
        >
            <Button label="Add link" icon="plus" onPress={onAdd} />
        </EmptyState>
    );
}

export function CvLinksScreen({ navigation }) {
    const dispatch = useDispatch();
    const { clipboard } = useServices();
    const { pagePadding } = useWindowLayout();
    const openUrl = useOpenUrl();
    const scrollViewRef = useAnimatedRef();
    const links = useSelector(selectSortedCvLinks);
    const hasLinks = links.length > 0;

    const openForm = () => navigation.navigate(ROUTES.cvLinkForm);

    function copyText(text, message) {
        clipboard.setString(text);
        dispatch(toastShown({ message }));
    }

    const header = (
        <TabHeader title="CV">
            {hasLinks && (
                <TextButton
                    label="Copy all"
                    onPress={() =>
                        copyText(formatLinksAsText(links), `${formatCount(links.length, 'link')} copied`)
                    }
                />
            )}
        </TabHeader>
    );
    return (
        <Page header={header}>
            <Animated.ScrollView
                ref={scrollViewRef}
                contentContainerStyle={[
                    pagePadding,
                    hasLinks ? { paddingBottom: ADD_BUTTON_CLEARANCE } : { flexGrow: 1 },
                ]}
            >
                <StorageBanners ownDocumentName="cvLinks" />
                {hasLinks ? (
                    <>
                        <SectionHeader title="Your links" detail={links.length} />
                        <SortableLinks
                            links={links}
                            scrollViewRef={scrollViewRef}
                            onOpen={link => openUrl(link.url)}
                            onCopy={link => copyText(link.url, 'Link copied')}
                            onOpenMenu={link => navigation.navigate(ROUTES.cvLinkMenu, { link })}
                            onMove={(link, targetIndex) => dispatch(moveCvLink(link.id, targetIndex))}
                        />
                        <Footnote text="Tap to open. Hold to copy. Drag the handle to reorder." />
                    </>
                ) : (
                    <CvLinksEmptyState onAdd={openForm} />
                )}
            </Animated.ScrollView>
            {hasLinks && <ToastAwareAddButton label="Add link" onPress={openForm} />}
        </Page>
    );
}
