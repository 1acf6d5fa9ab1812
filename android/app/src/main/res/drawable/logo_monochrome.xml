<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#000000"
        android:pathData="M40.7,50.3L32.4,53.1Q31,53.6 31,55.1V75.4Q31,77.5 33,76.8L45,72.8V57.5Q42.4,53.9 40.7,50.3Z" />
    <path
        android:fillColor="#000000"
        android:pathData="M47,60.2L50.8,64.8Q54,68.2 57.2,64.8L61,60.2V77.2L47,72.8Z" />
    <path
        android:fillColor="#000000"
        android:pathData="M66.4,52.1L75,49.2Q77,48.5 77,50.6V70.9Q77,72.4 75.6,72.9L63,77.2V57.5Q64.9,54.9 66.4,52.1Z" />
    <path
        android:fillColor="#000000"
        android:pathData="M54,28A13,13 0 0 1 67,41C67,49.5 59.2,58.6 55.3,63.2Q54,64.7 52.7,63.2C48.8,58.6 41,49.5 41,41A13,13 0 0 1 54,28ZM54,36A5,5 0 0 0 54,46A5,5 0 0 0 54,36Z" />
</vector>
