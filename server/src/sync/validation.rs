//! Field checks. Each error is the message of a rejected record.

use std::fmt::Display;
use std::ops::RangeInclusive;

use unicode_segmentation::UnicodeSegmentation;

/// One grapheme cluster can hold any number of code points, so text also has a byte limit.
const MAX_TEXT_BYTES: usize = 8 * 1024;

pub type ValidationResult = Result<(), String>;

pub fn check_range<T: PartialOrd + Display>(
    field: &str,
    value: T,
    range: RangeInclusive<T>,
) -> ValidationResult {
    if range.contains(&value) {
        return Ok(());
    }
    let (min, max) = range.into_inner();
    Err(format!(
        "{field} must be between {min} and {max}, got {value}"
    ))
}

pub fn check_position(x: f64, y: f64) -> ValidationResult {
    check_range("x", x, 0.0..=1.0)?;
    check_range("y", y, 0.0..=1.0)
}

pub fn check_text(
    field: &str,
    text: &str,
    grapheme_range: RangeInclusive<usize>,
) -> ValidationResult {
    if text.len() > MAX_TEXT_BYTES {
        let byte_count = text.len();
        return Err(format!(
            "{field} must be at most {MAX_TEXT_BYTES} bytes, got {byte_count}"
        ));
    }
    if text.contains('\0') {
        return Err(format!("{field} must not contain NUL"));
    }
    // Every minimum is 0 or 1 and a grapheme has at least one byte, so short text is valid.
    if grapheme_range.contains(&text.len()) {
        return Ok(());
    }
    let grapheme_count = text.graphemes(true).count();
    check_range(
        &format!("the grapheme count of {field}"),
        grapheme_count,
        grapheme_range,
    )
}
