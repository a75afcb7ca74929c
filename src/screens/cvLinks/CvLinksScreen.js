import { useDispatch, useSelector } from 'react-redux';
import {
    Button,
    EmptyState,
    Page,
    PageScrollView,
    SectionHeader,
    TabHeader,
    TextButton,
} from '../../components/common';
import { ReorderableLinks } from '../../components/cvLinks/ReorderableLinks';
import { ROUTES } from '../../config/routeNames';
import { formatLinksAsText } from '../../domain/cvLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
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
    const openUrl = useOpenUrl();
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
    if (!hasLinks) {
        return (
            <Page header={header}>
                <PageScrollView>
                    <StorageBanners ownDocumentName="cvLinks" />
                    <CvLinksEmptyState onAdd={openForm} />
                </PageScrollView>
            </Page>
        );
    }

    const listHeader = (
        <>
            <StorageBanners />
            <SectionHeader title="Your links" detail={links.length} />
        </>
    );
    return (
        <Page header={header}>
            <ReorderableLinks
                links={links}
                header={listHeader}
                onOpen={link => openUrl(link.url)}
                onCopy={link => copyText(link.url, 'Link copied')}
                onOpenMenu={link => navigation.navigate(ROUTES.cvLinkMenu, { link })}
                onMove={(link, targetIndex) => dispatch(moveCvLink(link.id, targetIndex))}
            />
            <ToastAwareAddButton label="Add link" onPress={openForm} />
        </Page>
    );
}
