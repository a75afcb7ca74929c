import { useSelector } from 'react-redux';
import { EmptyState, FigureStrip, Page, PageScrollView, Section, StackHeader } from '../../components/common';
import { StageChart } from '../../components/insights/StageChart';
import { WeeklyChart } from '../../components/insights/WeeklyChart';
import { selectInsights } from '../../store/selectors/documentSelectors';
import { selectIsLoaded } from '../../store/slices/storageSlice';
import { formatCount, formatNumber } from '../../utils/text';
import { NotLoadedState } from '../common/NotLoadedState';

function InsightsContent() {
    const isLoaded = useSelector(state => selectIsLoaded(state, 'applications'));
    const { totalCount, heardBackPercent, medianWaitDays, weeks, stages } = useSelector(selectInsights);
    if (!isLoaded) {
        return <NotLoadedState documentName="applications" />;
    }
    if (totalCount === 0) {
        return (
            <EmptyState
                icon="bar-chart-2"
                title="No insights yet"
                message="Add applications to see your weekly pace and how far they get."
            />
        );
    }
    const figures = [
        { label: 'Applications', value: formatNumber(totalCount) },
        { label: 'Heard back', value: `${heardBackPercent}%` },
        { label: 'Typical wait', value: medianWaitDays === null ? null : formatCount(medianWaitDays, 'day') },
    ];
    return (
        <>
            <FigureStrip figures={figures} />
            <Section title="Applications per week" detail={`Last ${weeks.length} weeks`}>
                <WeeklyChart weeks={weeks} />
            </Section>
            <Section title="How far they got" footnote="Includes archived applications.">
                <StageChart stages={stages} />
            </Section>
        </>
    );
}

export function InsightsScreen({ navigation }) {
    return (
        <Page header={<StackHeader title="Insights" onBack={navigation.goBack} />}>
            <PageScrollView>
                <InsightsContent />
            </PageScrollView>
        </Page>
    );
}
