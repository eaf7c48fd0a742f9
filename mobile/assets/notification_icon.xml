<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2 20.66,7 20.66,17 12,22 3.34,17 3.34,7Z"
        android:strokeColor="#ffffff"
        android:strokeLineJoin="round"
        android:strokeWidth="1.75" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M12,6.2 17.6,8.8 15.9,14.3 12,18.6 7.8,14.4 7.3,9.3Z" />
</vector>
