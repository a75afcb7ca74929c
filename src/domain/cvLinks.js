import { updateRecords } from '../utils/collections';
import { isSameUrl, normalizeUrl } from '../utils/urls';

function renumberLinks(orderedLinks) {
    return updateRecords(orderedLinks, (link, position) =>
        link.position === position ? link : { ...link, position },
    );
}

export function sortLinks(links) {
    return [...links].sort((first, second) => first.position - second.position);
}

export function appendLink(links, { type, label, url }, id, createdAt) {
    return renumberLinks([...sortLinks(links), { id, type, label, url, position: links.length, createdAt }]);
}

export function removeLink(links, linkId) {
    return renumberLinks(sortLinks(links).filter(link => link.id !== linkId));
}

export function moveLink(links, linkId, targetIndex) {
    const orderedLinks = sortLinks(links);
    const sourceIndex = orderedLinks.findIndex(link => link.id === linkId);
    if (sourceIndex === -1 || sourceIndex === targetIndex) {
        return links;
    }
    const [movedLink] = orderedLinks.splice(sourceIndex, 1);
    orderedLinks.splice(targetIndex, 0, movedLink);
    return renumberLinks(orderedLinks);
}

export function findDuplicateLink(links, urlInput, editedLinkId) {
    const url = normalizeUrl(urlInput);
    return url === null
        ? undefined
        : links.find(link => link.id !== editedLinkId && isSameUrl(link.url, url));
}

export function formatLinksAsText(orderedLinks) {
    return orderedLinks.map(({ label, url }) => `${label}: ${url}`).join('\n');
}
