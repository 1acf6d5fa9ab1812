<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M46,48.5L62,53.5L75,49.2Q77,48.5 77,50.6V70.9Q77,72.4 75.6,72.9L62,77.5L46,72.5L33,76.8Q31,77.5 31,75.4V55.1Q31,53.6 32.4,53.1Z" />
    <path
        android:fillColor="#C7E0FF"
        android:pathData="M46,48.5L62,53.5V77.5L46,72.5Z" />
    <path
        android:fillColor="#FF7A59"
        android:pathData="M54,28A13,13 0 0 1 67,41C67,49.5 59.2,58.6 55.3,63.2Q54,64.7 52.7,63.2C48.8,58.6 41,49.5 41,41A13,13 0 0 1 54,28Z" />
    <path
        android:fillColor="#F4573B"
        android:pathData="M54,28A13,13 0 0 1 67,41C67,49.5 59.2,58.6 55.3,63.2Q54.65,63.95 54,63.95Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M54,36A5,5 0 0 0 54,46A5,5 0 0 0 54,36Z" />
</vector>
