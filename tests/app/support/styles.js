import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

setupAllComponents();
beforeEach(() => registerCSS(process.env.COMPILED_STYLES, { inlineRem: 16 }));
