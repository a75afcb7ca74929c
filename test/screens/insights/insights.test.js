import { screen } from '@testing-library/react-native';
import { buildApplication } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

async function renderInsights(
    applications = [
        buildApplication(),
        buildApplication({ status: 'declined', archivedReason: 'auto_declined' }),
    ],
) {
    await renderApp({ applications });
    await pressButton('Insights');
}

test('there is an empty state', async () => {
    await renderInsights([]);

    expect(screen.getByText('No insights yet')).toBeOnTheScreen();
});

test('the figures include archived applications', async () => {
    await renderInsights();

    expect(screen.getByLabelText('Heard back: 50%')).toBeOnTheScreen();
});

test('a figure without data shows a dash', async () => {
    await renderInsights();

    expect(screen.getByLabelText('Typical wait: no data')).toHaveTextContent(/^–/);
});

test('each chart has a spoken summary', async () => {
    await renderInsights();

    expect(
        screen.getByLabelText(/^Applications per week\. Week of 16 Nov: 0\. .* This week: 2$/),
    ).toBeOnTheScreen();
    expect(
        screen.getByLabelText(/^How far they got\. Applied: 2, 100%\. .* Declined: 1, 50%$/),
    ).toBeOnTheScreen();
});
