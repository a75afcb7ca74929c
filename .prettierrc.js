module.exports = {
    arrowParens: 'avoid',
    printWidth: 110,
    singleQuote: true,
    tabWidth: 4,
    overrides: [{ files: ['package.json', '*.md'], options: { tabWidth: 2 } }],
};
