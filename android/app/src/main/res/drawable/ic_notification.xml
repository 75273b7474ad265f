<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar draws only an icon's outline, so the launcher's would be a white square. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:fillType="evenOdd"
        android:pathData="M4,7h13a2,2 0,0 1,2 2v10a2,2 0,0 1,-2 2H4a2,2 0,0 1,-2 -2V9a2,2 0,0 1,2 -2zM5,11v2h11v-2zM5,15v2h7v-2zM7,3h13a3,3 0,0 1,3 3v11h-2V6a1,1 0,0 0,-1 -1H5a2,2 0,0 1,2 -2z" />
</vector>
