// Exports the two web builds that tests/e2e/tour/ walks through.
import { build, PHONE_VIEWS_BUILD, WEB_BUILD } from './web-export.js';

build(WEB_BUILD);
build(PHONE_VIEWS_BUILD);
