import { useMemo } from 'react';
import { createValueIndex, findLatestApplication, getSuggestions } from '../../domain/suggestions';
import { formatShortDate } from '../../utils/dateLabels';
import { parseCalendarDate } from '../../utils/dates';
import { isBlank } from '../../utils/text';
import { FormTextField } from '../common';
import { SuggestionField } from './SuggestionField';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false };

function describeEarlierApplication({ dateApplied, title, status }, today) {
    const date = formatShortDate(parseCalendarDate(dateApplied), today);
    return `You applied here on ${date}${status === 'declined' ? ' and were declined' : ''}: ${title}`;
}

/** `otherApplications`, newest first, supply the suggestions and the applied-before notice. */
export function TitleAndCompanyFields({ form, otherApplications, today, autoFocus }) {
    const titleIndex = useMemo(() => createValueIndex(otherApplications, 'title'), [otherApplications]);
    const companyIndex = useMemo(() => createValueIndex(otherApplications, 'company'), [otherApplications]);

    function getTitleAssistance(title) {
        return { suggestions: getSuggestions(titleIndex, title), hint: 'No earlier title matches' };
    }

    function getCompanyAssistance(company) {
        if (isBlank(company)) {
            return { suggestions: [], hint: 'Earlier companies appear as you type' };
        }
        const earlierApplication = findLatestApplication(companyIndex, company);
        return {
            notice: earlierApplication && describeEarlierApplication(earlierApplication, today),
            suggestions: getSuggestions(companyIndex, company),
            hint: 'No other application to this company',
        };
    }

    const titleProps = {
        form,
        name: 'title',
        nextName: 'company',
        label: 'Job title',
        autoFocus,
        ...NAME_INPUT_PROPS,
    };
    const companyProps = {
        form,
        name: 'company',
        nextName: 'postingUrl',
        label: 'Company',
        ...NAME_INPUT_PROPS,
    };
    if (otherApplications.length === 0) {
        return (
            <>
                <FormTextField {...titleProps} />
                <FormTextField {...companyProps} />
            </>
        );
    }
    return (
        <>
            <SuggestionField {...titleProps} getAssistance={getTitleAssistance} />
            <SuggestionField {...companyProps} getAssistance={getCompanyAssistance} />
        </>
    );
}
