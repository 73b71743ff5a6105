@tailwind base;
@tailwind utilities;

@font-face {
  font-family: Anuphan_400Regular;
  src: url('@expo-google-fonts/anuphan/400Regular/Anuphan_400Regular.ttf');
}
@font-face {
  font-family: Anuphan_500Medium;
  src: url('@expo-google-fonts/anuphan/500Medium/Anuphan_500Medium.ttf');
}
@font-face {
  font-family: Anuphan_600SemiBold;
  src: url('@expo-google-fonts/anuphan/600SemiBold/Anuphan_600SemiBold.ttf');
}
@font-face {
  font-family: GeistMono_500Medium;
  src: url('@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf');
}

@layer base {
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-link;
  }
}
