<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="64" android:viewportHeight="64">
  <group android:translateX="-16" android:translateY="-16">
    <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M48 20a28 28 0 1 1 0 56H23a3 3 0 0 1 -3 -3V48a28 28 0 0 1 28 -28zM32 45.5a2.5 2.5 0 0 1 5 0v5a2.5 2.5 0 0 1 -5 0zM41 37.5a2.5 2.5 0 0 1 5 0v21a2.5 2.5 0 0 1 -5 0zM50 41.5a2.5 2.5 0 0 1 5 0v13a2.5 2.5 0 0 1 -5 0zM59 46.5a2.5 2.5 0 0 1 5 0v3a2.5 2.5 0 0 1 -5 0z" />
  </group>
</vector>
