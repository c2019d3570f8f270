import { say } from '../language.js';

/** Why the app asks for each of an iPhone's permissions, by its key in Info.plist. */
export const permissionWords = () => ({
  NSLocationWhenInUseUsageDescription: say('Your location fills in where the trip starts.'),
  NSPhotoLibraryUsageDescription: say(
    'Your photos are used for your profile, vehicles and documents.',
  ),
  NSCameraUsageDescription: say('The camera photographs you, your vehicles and your documents.'),
});
