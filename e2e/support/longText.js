const { restartWithRecords } = require('./app');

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

/** Gives the newest applications long values in several scripts. */
function loadLongText(page) {
    return restartWithRecords(page, 'applications', records =>
        records.map((record, index) => ({ ...record, ...LONG_TEXT_FIELDS[index] })),
    );
}

module.exports = { loadLongText };
