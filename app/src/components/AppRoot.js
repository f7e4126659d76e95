import './browser.css';

export { Fragment as default } from 'react';
