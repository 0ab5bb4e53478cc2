export function MedicinesScreen() {
  return null
}
