import './languageRules.js';
