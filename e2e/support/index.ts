export {captureScreen} from './capture-screen';
export {testDisplayVariants} from './display-variants';
export {openPreview, pickDate, setOnline} from './preview';
export {createServerSession, generateEmail, signIn} from './sign-in';
