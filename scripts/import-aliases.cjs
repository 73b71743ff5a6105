module.exports = { resolve: { alias: { '@': `${__dirname}/../apps/mobile/src` } } };
