import { expo } from "../apps/mobile/app.json";

// Expo resolves the paths of the icon and the splash screen from this directory.
export default JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../apps/mobile/'));
