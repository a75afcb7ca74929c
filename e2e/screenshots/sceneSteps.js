const { getField, getRows, restartWithRecords, tapButton, tapTab } = require('../support/app');

const LONG_TEXT_FIELDS = [
    {
        title: 'Senior Staff Software Engineer, Distributed Storage and Developer Platform Infrastructure (Remote, Europe or Americas) II',
        company:
            'The International Consolidated Maritime Freight, Logistics and Supply Chain Partnership of Greater Northern Europe Limited',
        notes: '\n\n\nFirst line\n\n\n\n\nAfter many blank lines',
    },
    {
        title: '高级后端开发工程师（分布式存储与云原生平台方向）',
        company: '星河科技有限公司',
        notes: '内推。下周二技术面试，准备系统设计。',
    },
    {
        title: 'مهندس برمجيات أول للمنصات السحابية',
        company: 'شركة الأفق للتقنية',
        notes: 'مقابلة هاتفية يوم الخميس',
    },
    { title: '🚀 Growth Engineer', company: '🦊 Foxglove', notes: '🎉🎉🎉' },
    { title: 'QA', company: 'Department for Environment, Fisheries and Coastal Affairs' },
    { title: 'Site Reliability Engineer, Observability and Incident Response', company: 'Orchard' },
];

// A step is a function of the page. These three create one.
const pressButton = name => page => tapButton(page, name);
const openTab = name => page => tapTab(page, name);
const fillField = (label, text) => page => getField(page, label).fill(text);

function loadLongText(page) {
    return restartWithRecords(page, 'applications', records =>
        records.map((record, index) => ({ ...record, ...LONG_TEXT_FIELDS[index] })),
    );
}

function openFirstApplication(page) {
    return getRows(page)
        .first()
        .tap({ position: { x: 30, y: 24 } });
}

function foregroundApp(page) {
    return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function createTextFile(name, text) {
    return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

module.exports = {
    createTextFile,
    fillField,
    foregroundApp,
    loadLongText,
    openFirstApplication,
    openTab,
    pressButton,
};
