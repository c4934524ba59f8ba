// A page cannot ask for the computer's password, so there is no lock in a browser.
export const canLock = async () => false;
export const verifyOwner = async () => false;
export const hideFromAppSwitcher = async () => {};
