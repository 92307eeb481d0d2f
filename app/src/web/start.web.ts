import { configure } from 'arktype/config';

// The content security policy forbids compiling code from text, which arktype otherwise does for speed.
configure({ jitless: true });
