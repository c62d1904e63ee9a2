// Android's storage for the app holds 6 MB by default, less than every list at its limit and the cache.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const SIZE_MB = '20';

module.exports = (config) =>
    withGradleProperties(config, (project) => {
        const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
        updateAndroidBuildProperty(project.modResults, 'AsyncStorage_db_size_in_MB', SIZE_MB);
        return project;
    });
