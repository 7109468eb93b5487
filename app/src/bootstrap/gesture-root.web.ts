// A browser needs no root view, which would put the library in the first script.
export { Fragment as GestureRoot } from 'react';
