module.exports = require('../../apps/mobile/lingui.config');
