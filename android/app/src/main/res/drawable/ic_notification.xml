<!-- Android draws only the alpha channel of a notification's small icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5.5,7 H18.5 A3,3 0 0 1 21.5,10 V17.5 A3,3 0 0 1 18.5,20.5 H5.5 A3,3 0 0 1 2.5,17.5 V10 A3,3 0 0 1 5.5,7 Z M8.5,7 V5.1 A1.8,1.8 0 0 1 10.3,3.3 H13.7 A1.8,1.8 0 0 1 15.5,5.1 V7 M8.4,13.9 L10.9,16.3 L15.7,11.4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
