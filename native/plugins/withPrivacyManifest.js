// An Expo config plugin that declares what an account stores on the server. `pod install` adds the reasons for the
// system APIs that React Native and the libraries call.

const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  // A directory entry.
  'PhoneNumber',
  'OtherUserContactInfo',
  // Saved calculator results.
  'Health',
  // Posts and their pictures, suggestions, bookmarks and feedback.
  'PhotosorVideos',
  'OtherUserContent',
  'CustomerSupport',
];

module.exports = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
});
