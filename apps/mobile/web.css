/* The drawer slides by a CSS transition, which Reanimated's reduced motion does not reach. */
@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
